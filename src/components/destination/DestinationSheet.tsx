import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCatalogueText } from '@/components/common/CatalogueText';
import { Thumbnail } from '@/components/common/Thumbnail';
import { Icon, Row, Sheet } from '@/design-system';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useTranslator } from '@/hooks/useTranslator';

interface DestinationSheetProps {
  selectedId: string;
  onSelect: (destinationId: string) => void;
  onClose: () => void;
}

export function DestinationSheet({
  selectedId,
  onSelect,
  onClose,
}: DestinationSheetProps): ReactElement {
  const { t } = useTranslator();
  const renderText = useCatalogueText();
  const { destinations } = useCatalogue();

  function selectDestination(destinationId: string): void {
    onClose();
    onSelect(destinationId);
  }

  return (
    <Sheet title={t('map.chooseDestination')} onClose={onClose}>
      <View>
        {[...destinations.values()].map((destination) => (
          <Row
            key={destination.id}
            leading={<Thumbnail images={destination.images} size="small" />}
            title={renderText(destination.name)}
            caption={renderText(destination.tagline)}
            trailing={destination.id === selectedId && <Icon name="check" color="accent" />}
            onPress={() => selectDestination(destination.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
