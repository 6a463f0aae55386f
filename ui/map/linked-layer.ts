import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { fieldLayerIdSchema } from '@/core/map/layers';
import { useApp } from '@/state/app';
import { chooseField } from '@/state/map';

/** A link such as /map?layer=smoke chooses that field, once. */
export function useLinkedLayer(): void {
  const app = useApp();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const field = fieldLayerIdSchema.safeParse(useLocalSearchParams().layer).data;
  useEffect(() => {
    if (!field) return;
    chooseField(app, field);
    navigation.setParams({ layer: undefined });
  }, [app, field, navigation]);
}
