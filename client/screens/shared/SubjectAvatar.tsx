import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Subject } from "@/api/types";
import { IconCircle } from "@/components/IconCircle";
import { SUBJECT_STYLES } from "@/constants/subjectTypes";
import { RADII } from "@/constants/theme";
import { PhotoImage } from "@/screens/photos/PhotoImage";

interface SubjectAvatarProps {
  subject: Pick<Subject, "type" | "photoId">;
  size?: number;
  /** The file of a photo that is not uploaded yet. */
  photoUri?: string;
}

export function SubjectAvatar({
  subject: { type, photoId },
  size,
  photoUri,
}: SubjectAvatarProps): ReactNode {
  return (
    <View aria-hidden style={styles.circle}>
      <IconCircle {...SUBJECT_STYLES[type]} size={size} />
      {photoId && <PhotoImage photo={{ id: photoId, uri: photoUri }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { overflow: "hidden", borderRadius: RADII.pill },
});
