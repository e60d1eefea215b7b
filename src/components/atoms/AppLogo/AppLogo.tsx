import {Image} from 'expo-image';

const LOGO = require('../../../../assets/branding/logo.png');

export function AppLogo({size}: {size: number}) {
  return <Image accessibilityLabel="" source={LOGO} style={{width: size, height: size}} />;
}
