import { createWidget } from 'expo-widgets';
import { WIDGET_KINDS, WIDGET_NAMES } from '@/core/widgets/payload';
import { HomeWidget } from '@/targets/ios/HomeWidget';
import { LockWidget } from '@/targets/ios/LockWidget';
import { widgetProps } from '@/targets/ios/props';
import type { WidgetService } from './widgets';

export function createDeviceWidgets(): WidgetService {
  const widgets = WIDGET_KINDS.map((kind) => ({
    kind,
    widget: createWidget(WIDGET_NAMES[kind], kind === 'lock' ? LockWidget : HomeWidget),
  }));
  return {
    async publish({ timelines }) {
      for (const { kind, widget } of widgets) {
        widget.updateTimeline(
          timelines[kind].map(({ from, view }) => ({ date: new Date(from), props: widgetProps(view) })),
        );
      }
    },
    // WidgetKit steps through the timeline without the app.
    serve: () => {},
  };
}
