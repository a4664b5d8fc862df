@font-face {
  font-family: Onest;
  font-weight: 400;
  font-display: swap;
  src: url('../../../assets/fonts/Onest-Regular.ttf') format('truetype');
}

@font-face {
  font-family: Onest;
  font-weight: 500;
  font-display: swap;
  src: url('../../../assets/fonts/Onest-Medium.ttf') format('truetype');
}

@font-face {
  font-family: Onest;
  font-weight: 600;
  font-display: swap;
  src: url('../../../assets/fonts/Onest-SemiBold.ttf') format('truetype');
}

@font-face {
  font-family: Onest;
  font-weight: 700;
  font-display: swap;
  src: url('../../../assets/fonts/Onest-Bold.ttf') format('truetype');
}
