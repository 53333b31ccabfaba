#!/usr/bin/env bash
# Draws the icon and the launch screen's disc with ImageMagick, in the colors of docs/design.md and
# the proportions of src/ui/ButtonIllustration.tsx.
set -euo pipefail
cd "$(dirname "$0")"

draw_disc() {
  local background_color=$1 disc_color=$2 ring_color=$3 output_file=$4
  convert -size 4096x4096 "xc:$background_color" \
    -fill "$disc_color" -draw 'translate 2048,2048 circle 0,0 1500,0' \
    -fill "$ring_color" -draw 'translate 2048,2048 circle 0,0 990,0' \
    -fill "$disc_color" -draw 'translate 2048,2048 circle 0,0 825,0' \
    -scale 1024x1024 -depth 8 -strip "$output_file"
}

# PNG24 has no alpha channel, which the App Store forbids in an icon.
draw_disc '#006B7A' '#FFFFFF' '#006B7A' PNG24:icon.png
draw_disc none '#006B7A' '#FFFFFF' PNG32:disc-light.png
draw_disc none '#4CCFE0' '#00252B' PNG32:disc-dark.png
