// A Jest transformer that turns each Lucide icon into a component of its own that renders nothing.
// No query looks at an icon's SVG tree, and rendering them is a large part of a screen test's time.
module.exports = {
  process: () => ({
    code: "module.exports = function Icon() { return null; };",
  }),
};
