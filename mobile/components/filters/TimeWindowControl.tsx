import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Grid, useColumnCount } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Column, Fill, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { addMinutes } from '@/lib/dates';
import { fullDayWindow, timePresets, timeStepMinutes, type Filters } from '@/lib/filters';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

type TimeWindow = Pick<Filters, 'timeFrom' | 'timeTo'>;

const presetNames = ['morning', 'afternoon', 'twilight'] as const;

interface TimeStepperProps {
  title: string;
  time: string;
  min: string;
  max: string;
  onChange: (time: string) => void;
}

function TimeStepper({ title, time, min, max, onChange }: TimeStepperProps): ReactNode {
  const styles = useStyles();
  const { t, formatTime } = useLocalization();
  return (
    <Column gap="xs">
      <Text variant="secondary" color="textMuted">
        {title}
      </Text>
      <Row gap="none" style={styles.stepper}>
        <IconButton
          icon="remove"
          size={18}
          color="text"
          label={t('filters.stepEarlier', { title })}
          isDisabled={time <= min}
          onPress={() => onChange(addMinutes(time, -timeStepMinutes))}
        />
        <Fill>
          <Text variant="bodyStrong" aria-live="polite" isCentered>
            {formatTime(time)}
          </Text>
        </Fill>
        <IconButton
          icon="add"
          size={18}
          color="text"
          label={t('filters.stepLater', { title })}
          isDisabled={time >= max}
          onPress={() => onChange(addMinutes(time, timeStepMinutes))}
        />
      </Row>
    </Column>
  );
}

interface TimeWindowControlProps extends TimeWindow {
  onChange: (change: Partial<TimeWindow>) => void;
}

export function TimeWindowControl({
  timeFrom,
  timeTo,
  onChange,
}: TimeWindowControlProps): ReactNode {
  const { t } = useLocalization();
  const columnCount = useColumnCount(164, 2);
  return (
    <Section title={t('filters.time')}>
      <Row wraps>
        {presetNames.map((name) => {
          const preset = timePresets[name];
          const isSelected = preset.timeFrom === timeFrom && preset.timeTo === timeTo;
          return (
            <Chip
              key={name}
              title={t(`filters.presets.${name}`)}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? fullDayWindow : preset)}
            />
          );
        })}
      </Row>
      <Grid columnCount={columnCount}>
        <TimeStepper
          title={t('filters.earliest')}
          time={timeFrom}
          min={fullDayWindow.timeFrom}
          max={timeTo}
          onChange={(time) => onChange({ timeFrom: time })}
        />
        <TimeStepper
          title={t('filters.latest')}
          time={timeTo}
          min={timeFrom}
          max={fullDayWindow.timeTo}
          onChange={(time) => onChange({ timeTo: time })}
        />
      </Grid>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
