#!/usr/bin/env bash
# Generates the sound of the "Press delivered" notification with SoX: two rising notes, 0.5 s in all.
# The format is linear PCM, one of the four that iOS plays in a notification.
set -euo pipefail
cd "$(dirname "$0")"

sox --no-dither --null --rate 22050 --bits 16 --channels 1 delivered.wav \
  synth 0.14 sine A5 fade h 0.005 0.14 0.06 gain -3 : \
  synth 0.36 sine E6 fade h 0.005 0.36 0.33 gain -3
