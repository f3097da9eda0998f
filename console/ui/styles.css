@font-face {
  font-family: Mukta;
  font-weight: 400;
  src: url('@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Mukta;
  font-weight: 500 700;
  src: url('@expo-google-fonts/mukta/600SemiBold/Mukta_600SemiBold.ttf');
  font-display: swap;
}

body {
  background: var(--mantine-color-gray-0);
}
