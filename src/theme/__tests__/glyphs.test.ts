import fontMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { glyphs } from '../glyphs';

test('each icon has the code point that its name has in the font', () => {
  expect(glyphs).toEqual(
    Object.fromEntries(Object.keys(glyphs).map((name) => [name, fontMap[name]]))
  );
});
