/* Menlo exists on Apple's systems only. */
@font-face {
  font-family: Menlo;
  src:
    local('Menlo Regular'), local('DejaVu Sans Mono'), local('Liberation Mono'), local('Consolas');
}

/* On Linux, the system font stack reaches Roboto. Inter, if installed, is closer to the iPhone's. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter-Regular'), local('Roboto-Regular');
}
@font-face {
  font-family: Roboto;
  font-weight: 500 600;
  src: local('Inter-SemiBold'), local('Roboto-Medium');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('InterDisplay-Bold'), local('Roboto-Bold');
}
