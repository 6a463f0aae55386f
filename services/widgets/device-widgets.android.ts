import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { viewAt, WIDGET_NAMES, type WidgetKind, type WidgetContent } from '@/core/widgets/payload';
import { androidWidget } from '@/targets/android/AndroidWidget';
import type { WidgetService } from './widgets';

const KINDS = ['small', 'medium'] as const;

const draw = (payload: WidgetContent, kind: WidgetKind) =>
  androidWidget(viewAt(payload, kind, Date.now()), kind);

export const createDeviceWidgets = (): WidgetService => ({
  async publish(payload) {
    for (const kind of KINDS)
      await requestWidgetUpdate({ widgetName: WIDGET_NAMES[kind], renderWidget: () => draw(payload, kind) });
  },
  serve: (currentPayload) =>
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      const kind = KINDS.find((each) => WIDGET_NAMES[each] === widgetInfo.widgetName);
      if (kind) renderWidget(draw(await currentPayload(), kind));
    }),
});
