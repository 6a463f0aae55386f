import { router } from 'expo-router';
import { describeArea } from '@/core/places/place';
import { placeOrFirst } from '@/core/places/place-list';
import { useApp } from '@/state/app';
import { usePlaces } from '@/state/places';
import { chooseForWidgets, useWidgetChoices } from '@/state/widgets';
import { Notice } from '@/ui/primitives/Notice';
import { ChoiceRow, Row, RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { WidgetGallery } from './WidgetGallery';

const HOW_TO_ADD = {
  ios: [
    {
      title: 'Home Screen',
      detail: 'Touch and hold an empty spot, tap Edit, then Add Widget, and choose Petrel.',
    },
    {
      title: 'Lock Screen',
      detail: 'Touch and hold the Lock Screen, tap Customize, then Add Widgets, and choose Petrel.',
    },
  ],
  android: [
    { title: 'Home screen', detail: 'Touch and hold an empty spot, tap Widgets, and drag one from Petrel.' },
  ],
  web: [
    {
      title: 'In the phone app',
      detail:
        'A browser has no widgets. On your phone, touch and hold the Home Screen and choose Petrel among the widgets.',
    },
  ],
};

export function WidgetsScreen() {
  const app = useApp();
  const places = usePlaces();
  const chosen = placeOrFirst(places, useWidgetChoices().placeId);
  return (
    <Screen title="Widgets">
      <WidgetGallery />
      {places.length === 0 ? (
        <Notice
          message="Widgets show the weather at one of your places."
          action={{ label: 'Add a place', onPress: () => router.dismissTo('/search') }}
        />
      ) : (
        <RowGroup title="Widget place">
          {places.map((place) => (
            <ChoiceRow
              key={place.id}
              title={place.name}
              detail={place.isCurrentLocation ? 'Where you last opened Petrel' : describeArea(place)}
              selected={place === chosen}
              onPress={() => chooseForWidgets(app, { placeId: place.id })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="How to add one">
        {HOW_TO_ADD[app.services.system.platform].map((step) => (
          <Row key={step.title} {...step} />
        ))}
      </RowGroup>
    </Screen>
  );
}
