import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { usePreference } from '@/hooks/use-preference';
import { useFeature } from '@/hooks/use-workspace';
import { themeModePreference } from '@/services/app-preferences';
import { type Colours, SKINS, THEME_MODES, type ThemeMode } from '@/theme/skins';

import PictureChoice, { PICTURE_SIDE } from './picture-choice';

const THEMES: Record<ThemeMode, { label: string; skin: Colours; half?: Colours }> = {
  system: { label: 'System', skin: SKINS.bone, half: SKINS.gunmetal },
  light: { label: 'Light', skin: SKINS.bone },
  dark: { label: 'Dark', skin: SKINS.gunmetal },
  voidglass: { label: 'Voidglass', skin: SKINS.voidglass },
};

/** A card in miniature. Its right half can be in a second skin. */
function SkinPicture({ skin, half }: { skin: Colours; half: Colours }): ReactNode {
  const stroke = { strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={PICTURE_SIDE} height={PICTURE_SIDE} viewBox="0 0 60 60">
      <Rect width={60} height={60} fill={skin.tile} />
      <Rect x={30} width={30} height={60} fill={half.tile} />
      <Path d="M30 9H15a7 7 0 0 0-7 7v28a7 7 0 0 0 7 7h15z" fill={skin.card} stroke={skin.border} />
      <Path d="M29.5 9H45a7 7 0 0 1 7 7v28a7 7 0 0 1-7 7H29.5" fill={half.card} stroke={half.border} />
      <Path d="M16 20h8" stroke={skin.accent} {...stroke} />
      <Path d="M36 20h8" stroke={half.accent} {...stroke} />
      <Path d="M16 30h22" stroke={half.stages.unbuilt} {...stroke} />
      <Path d="M16 40h8" stroke={skin.stages.painting} {...stroke} />
      <Path d="M31 40h13" stroke={half.stages.finished} {...stroke} />
    </Svg>
  );
}

export default function ThemeChoice(): ReactNode {
  const [mode, setMode] = usePreference(themeModePreference);
  const isHero = useFeature('heroLook');
  return (
    <PictureChoice
      label="Theme"
      options={THEME_MODES.map((value) => {
        const { label, skin, half } = THEMES[value];
        return {
          value,
          label,
          picture: <SkinPicture skin={skin} half={half ?? skin} />,
          heroOnly: value === 'voidglass',
        };
      })}
      value={mode === 'voidglass' && !isHero ? 'dark' : mode}
      onChange={setMode}
      testID="choice-theme"
    />
  );
}
