import { FlexWidget, TextWidget } from "react-native-android-widget";

/** Calls components as plain functions, as react-native-android-widget does, down to its primitives. */
export function resolveTree({ type, props }) {
  if (type !== FlexWidget && type !== TextWidget)
    return resolveTree(type(props));
  const children = [props.children].flat(2).filter(Boolean).map(resolveTree);
  return { props, children };
}

function listProps({ props, children }) {
  return [props, ...children.flatMap(listProps)];
}

/** Every text but the icon font's glyphs, in reading order. */
export function listTexts(widget) {
  return listProps(resolveTree(widget))
    .filter(({ text, style }) => text && style.fontFamily !== "lucide")
    .map(({ text }) => text);
}

export function listClickTargets(widget) {
  return listProps(resolveTree(widget))
    .filter(({ clickAction }) => clickAction)
    .map(({ clickAction, clickActionData }) =>
      clickActionData ? [clickAction, clickActionData] : [clickAction],
    );
}
