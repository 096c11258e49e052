import { render, screen } from '@testing-library/react-native';

import { CompactTextScope } from '../CompactTextScope';
import { Text } from '../Text';

test.each([
  ['body', 2],
  ['pageTitle', 1.3],
])('the %s variant follows the font scale up to %d', (variant, expectedScale) => {
  render(<Text variant={variant}>Harbour</Text>);

  expect(screen.getByText('Harbour')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test('a compact scope limits the font scale of body text', () => {
  render(<Text>Harbour</Text>, { wrapper: CompactTextScope });

  expect(screen.getByText('Harbour')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
