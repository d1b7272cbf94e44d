import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colours, SKINS } from '@/theme/skins';

export const ColoursContext = createContext<Colours>(SKINS.bone);

export function useColours(): Colours {
  return useContext(ColoursContext);
}

/** Makes a hook that gives a component its styles, built once a skin. */
export function makeStyles<S extends StyleSheet.NamedStyles<S>>(
  build: (colours: Colours) => S & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => S {
  const sheets = new Map<Colours, S>();

  function sheetFor(colours: Colours): S {
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  }

  return function useStyles(): S {
    return sheetFor(useColours());
  };
}
