import type { Subject } from "@/api/types";
import { IconCircle } from "@/components/IconCircle";
import { SUBJECT_STYLES } from "@/constants/subjectTypes";

interface SubjectAvatarProps {
  subject: Pick<Subject, "type">;
  size?: number;
}

export function SubjectAvatar({ subject, size }: SubjectAvatarProps) {
  return <IconCircle {...SUBJECT_STYLES[subject.type]} size={size} />;
}
