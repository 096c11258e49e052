import { FlatList } from 'react-native';

/** Renders every row. */
export function MockFlashList({ maintainVisibleContentPosition, ...props }) {
  return (
    <FlatList
      {...props}
      onScrollToIndexFailed={() => {}}
      initialNumToRender={Math.max(1, props.data?.length ?? 0)}
    />
  );
}
