import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/locales';

import { ListRow } from '../ListRow';
import { PagedListSection } from '../PagedListSection';

function renderRows(rowCount) {
  render(
    <I18nextProvider i18n={i18n}>
      <PagedListSection>
        {Array.from({ length: rowCount }, (_, index) => (
          <ListRow key={index} title="Friend" />
        ))}
      </PagedListSection>
    </I18nextProvider>,
  );
}

test('a long list mounts only its first page', () => {
  renderRows(199);

  expect(screen.getAllByText('Friend')).toHaveLength(20);
});

test('Show more mounts the next page', () => {
  renderRows(25);

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getAllByText('Friend')).toHaveLength(25);
});

test('a list of one page has no Show more', () => {
  renderRows(20);

  expect(screen.queryByText('Show more')).toBeNull();
});
