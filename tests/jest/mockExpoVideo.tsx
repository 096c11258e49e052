import { View } from 'react-native';

const player = {
  status: 'readyToPlay',
  play: jest.fn(),
  pause: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
};

export function useVideoPlayer() {
  return player;
}

export function VideoView() {
  return <View />;
}
