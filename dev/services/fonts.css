/* Menlo exists on Apple's systems only. */
@font-face {
  font-family: Menlo;
  src:
    local('Menlo Regular'), local('DejaVu Sans Mono'), local('Liberation Mono'), local('Consolas');
}
