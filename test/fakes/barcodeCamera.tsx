import { View } from 'react-native';

/** Permission is granted by default. Fire `scan` and `unavailable` on the element with testID `camera`. */
export function createFakeBarcodeCamera() {
  return {
    getPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    Preview: (props) => <View testID="camera" {...props} />,
  };
}
