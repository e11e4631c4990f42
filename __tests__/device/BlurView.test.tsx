import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BlurView } from '../../src/device/native/BlurView';

jest.mock('@react-native-community/blur', () => ({ BlurView: 'NativeBlurView' }));

test('the native blur is used on iOS only', () => {
  render(<BlurView />);

  expect(screen.root.type).toBe(Platform.select({ ios: 'NativeBlurView', android: 'View' }));
});
