/** The fonts of the widgets and the watch app, which cannot use those that the app loads at run time. */
exports.WIDGET_FONT_PATHS = [
  require.resolve("@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf"),
  require.resolve("@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf"),
  require.resolve("lucide-static/font/lucide.ttf"),
];
