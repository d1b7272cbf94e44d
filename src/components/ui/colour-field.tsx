import { formatHex, hsv, parseHex } from 'culori';
import { type ReactNode, useState } from 'react';

import { Box } from '@/platform/elements/box';

import ColourSlider from './colour-slider';
import TextField from './text-field';

interface Mix {
  hue: number;
  saturation: number;
  brightness: number;
}

const FIRST_MIX: Mix = { hue: 0, saturation: 70, brightness: 70 };
const HUES = [0, 60, 120, 180, 240, 300, 360];

function hexOf({ hue, saturation, brightness }: Mix): string {
  return formatHex({ mode: 'hsv', h: hue, s: saturation / 100, v: brightness / 100 }).toUpperCase();
}

function pureHue(hue: number): string {
  return hexOf({ hue, saturation: 100, brightness: 100 });
}

function mixOf(text: string): Mix | undefined {
  const colour = hsv(parseHex(text.trim()));
  return colour && { hue: colour.h ?? 0, saturation: colour.s * 100, brightness: colour.v * 100 };
}

/** A colour, mixed on three sliders or typed. `value` is the text, such as "#7B1E24", finished or not. */
export default function ColourField({
  label,
  value,
  onChange,
  error,
  testID,
}: {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  testID?: string;
}): ReactNode {
  // A black or a grey has no hue, so the sliders remember where they were left.
  const [slid, setSlid] = useState(FIRST_MIX);
  const mix = value === hexOf(slid) ? slid : (mixOf(value) ?? slid);
  const mixed = (change?: Partial<Mix>): string => hexOf({ ...mix, ...change });

  function slide(change: Partial<Mix>): void {
    setSlid({ ...mix, ...change });
    onChange(mixed(change));
  }

  return (
    <>
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        hint="Slide to mix, or type a code such as #7B1E24."
        autoCapitalize="characters"
        autoCorrect={false}
        error={error}
        testID={testID}
      />
      <Box>
        <ColourSlider
          label="Hue"
          value={mix.hue}
          max={360}
          stops={HUES.map(pureHue)}
          thumb={pureHue(mix.hue)}
          onChange={(hue) => slide({ hue })}
        />
        <ColourSlider
          label="Saturation"
          value={mix.saturation}
          max={100}
          stops={[mixed({ saturation: 0 }), mixed({ saturation: 100 })]}
          thumb={mixed()}
          onChange={(saturation) => slide({ saturation })}
        />
        <ColourSlider
          label="Brightness"
          value={mix.brightness}
          max={100}
          stops={[mixed({ brightness: 0 }), mixed({ brightness: 100 })]}
          thumb={mixed()}
          onChange={(brightness) => slide({ brightness })}
        />
      </Box>
    </>
  );
}
