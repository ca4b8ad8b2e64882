import { type WidgetStyle, widgetStyleFor } from '@/domain/widgets/styles';
import { usePremium } from '@/stores/access';
import { useSetting } from '@/stores/settings';

export const useWidgetStyle = (): WidgetStyle => widgetStyleFor(useSetting('widgetStyle'), usePremium());
