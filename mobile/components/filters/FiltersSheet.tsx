import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/shell/Sheet';
import { DayStrip } from '@/components/teeTimes/DayStrip';
import { PlayersControl } from '@/components/teeTimes/PlayersControl';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderSection } from '@/components/ui/SliderSection';
import { Row } from '@/components/ui/Stacks';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TitleRow } from '@/components/ui/TitleRow';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { clampSearchDate, listSearchDates } from '@/lib/dates';
import {
  createDefaultFilters,
  roundLengths,
  toggleTypeFilter,
  typeFilters,
  type Filters,
} from '@/lib/filters';
import { defaultPlanDayCount, maxPlanDayCount } from '@/lib/plan';
import { selectToday } from '@/store/selectors/search';
import { filtersChanged, planDayCountChosen } from '@/store/slices/search';
import { MaxPriceControl } from './MaxPriceControl';
import { RadiusControl } from './RadiusControl';
import { TimeWindowControl } from './TimeWindowControl';

export function FiltersSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const { t } = useLocalization();
  const isForPlan = useLocalSearchParams().mode === 'plan';
  const settings = useAppSelector((state) => state.settings);
  const search = useAppSelector((state) => state.search);
  const today = useAppSelector(selectToday);
  const [draft, setDraft] = useState(search.filters);
  const [dayCount, setDayCount] = useState(search.planDayCount);

  function editDraft(change: Partial<Filters>): void {
    setDraft((filters) => ({ ...filters, ...change }));
  }

  function resetDraft(): void {
    setDraft(createDefaultFilters(settings));
    if (isForPlan) setDayCount(defaultPlanDayCount);
  }

  function applyDraft(): void {
    dispatch(planDayCountChosen(dayCount));
    dispatch(filtersChanged(draft));
    closeScreen();
  }

  const roundSegments = [
    { value: null, title: t('filters.anyLength') },
    ...roundLengths.map((count) => ({ value: count, title: t('common.holes', { count }) })),
  ];
  return (
    <Sheet footer={<Button variant="primary" title={t('filters.apply')} onPress={applyDraft} />}>
      <TitleRow title={t('filters.title')}>
        <Row>
          <Button variant="plain" title={t('filters.reset')} onPress={resetDraft} />
          <IconButton
            icon="close"
            color="textMuted"
            label={t('common.close')}
            onPress={closeScreen}
          />
        </Row>
      </TitleRow>
      <Section title={t(isForPlan ? 'filters.firstDay' : 'filters.date')}>
        <DayStrip
          dates={listSearchDates(today)}
          selectedDate={clampSearchDate(draft.date, today)}
          onSelect={(date) => editDraft({ date: date === today ? null : date })}
        />
      </Section>
      {isForPlan && (
        <SliderSection
          title={t('filters.tripLength')}
          valueText={t('common.days', { count: dayCount })}
          value={dayCount}
          min={1}
          max={maxPlanDayCount}
          onChange={setDayCount}
        />
      )}
      <TimeWindowControl timeFrom={draft.timeFrom} timeTo={draft.timeTo} onChange={editDraft} />
      <PlayersControl players={draft.players} onChange={(players) => editDraft({ players })} />
      <Section title={t('filters.courseType')}>
        <Row wraps>
          {typeFilters.map((type) => (
            <Chip
              key={type}
              title={t(`courseTypes.${type}`)}
              isSelected={draft.types.includes(type)}
              onPress={() => editDraft({ types: toggleTypeFilter(draft.types, type) })}
            />
          ))}
        </Row>
      </Section>
      <RadiusControl
        title={t('filters.radius')}
        radiusKm={draft.radiusKm}
        onChange={(radiusKm) => editDraft({ radiusKm })}
      />
      <MaxPriceControl maxPrice={draft.maxPrice} onChange={(maxPrice) => editDraft({ maxPrice })} />
      <Section title={t('filters.roundLength')}>
        <SegmentedControl
          label={t('filters.roundLength')}
          segments={roundSegments}
          value={draft.holes}
          onChange={(holes) => editDraft({ holes })}
        />
      </Section>
      <SwitchRow
        title={t('filters.daylight')}
        subtitle={t('filters.daylightHint')}
        isOn={draft.daylightOnly}
        onChange={(daylightOnly) => editDraft({ daylightOnly })}
      />
      <SwitchRow
        title={t('filters.private')}
        subtitle={t('filters.privateHint')}
        isOn={draft.includePrivate}
        onChange={(includePrivate) => editDraft({ includePrivate })}
      />
    </Sheet>
  );
}
