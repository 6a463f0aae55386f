// SEED
import { Text } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { coordinatesSchema } from '@/core/geo';

export default function Index() {
  return (
    <Animated.View>
      <Svg />
      <Text>Petrel {coordinatesSchema.type}</Text>
    </Animated.View>
  );
}
