import { Image } from "expo-image";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react";
import { StyleSheet } from "react-native";

import type { ViewfinderProps } from "@/services/Viewfinder";

import { drawScene } from "./drawScene";

/** Shows and captures a drawing, which differs between the two cameras. */
export function BrowserViewfinder({
  ref,
  facing,
  onReady,
}: ViewfinderProps): ReactNode {
  const uri = drawScene(facing === "back" ? "day" : "dusk");
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePicture: async () => uri }));
  return <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />;
}
