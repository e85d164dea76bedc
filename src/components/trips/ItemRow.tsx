import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { AppText, Icon, IconTile, NumberBadge, Row } from '@/design-system';
import type { Leg } from '@/domain/trips/legs';
import { findRecord } from '@/domain/trips/stops';
import type { TripItem } from '@/domain/trips/trip';
import { useApp } from '@/hooks/useApp';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

import { LegLine } from './LegLine';
import { formatRecordType, RecordThumbnail } from './recordParts';

/** A swipe that starts on the handle leaves before this, and so scrolls the list. */
const DRAG_DELAY_MS = 120;

interface ItemRowProps {
  item: TripItem;
  /** The leg that starts at this item. */
  leg: Leg | undefined;
  onPress: () => void;
}

export function ItemRow({ item, leg, onPress }: ItemRowProps): ReactElement {
  const { device } = useApp().services;
  const translator = useTranslator();
  const { t, localize } = translator;
  const renderText = useCatalogueText();
  const startDrag = useReorderableDrag();
  const record = findRecord(useCatalogue(), item);
  const { name } = record ?? item;

  function handleDragStart(): void {
    device.playHaptic('selection');
    startDrag();
  }

  return (
    <View className="bg-background">
      <Row
        leading={
          <>
            <NumberBadge number={item.order + 1} />
            {record ? <RecordThumbnail record={record} /> : <IconTile icon="slash" />}
          </>
        }
        title={renderText(name)}
        caption={record ? formatRecordType(record, translator) : t('trips.unavailable')}
        captionColor={record ? 'muted' : 'warning'}
        onPress={onPress}
        actions={
          <Pressable
            role="button"
            aria-label={t('trips.reorder', { name: localize(name) })}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={handleDragStart}
            onPress={onPress}
            className="-mr-3 min-h-14 w-11 items-center justify-center self-stretch active:opacity-60"
          >
            <Icon name="menu" color="muted" />
          </Pressable>
        }
      >
        {item.note !== null && (
          <AppText variant="caption" color="body">
            {item.note}
          </AppText>
        )}
      </Row>
      {leg && <LegLine leg={leg} />}
    </View>
  );
}
