import type { ReactNode } from 'react';
import { useServices } from '@/services/ServicesContext';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';
import { Tile } from './Tile';

interface ChipProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ title, isSelected, onPress }: ChipProps): ReactNode {
  const { playSelectionHaptic } = useServices();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Tile
      label={title}
      role="checkbox"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={handlePress}
    >
      <Row gap="xs">
        {isSelected && <Icon name="checkmark" size={15} />}
        <Text variant="control" color={isSelected ? 'accent' : 'text'}>
          {title}
        </Text>
      </Row>
    </Tile>
  );
}
