import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Text} from 'react-native';

function createList(rowCount: number): ReactElement {
  return (
    <FlashList
      data={Array.from({length: rowCount}, (_, index) => `Row ${index}`)}
      keyExtractor={row => row}
      renderItem={({item}) => <Text>{item}</Text>}
    />
  );
}

test('a list ignores a late layout event of a removed row', () => {
  render(createList(3));
  const {onLayout} = screen.UNSAFE_getAllByProps({index: 2}).at(-1)!.props as {
    onLayout(event: object): void;
  };
  screen.rerender(createList(1));

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 320, height: 96}}}),
  ).not.toThrow();
});
