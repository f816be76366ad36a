import { DateSwitcher } from '../../../../components/common/DateSwitcher';
import { ScreenHeader } from '../../../../components/common/ScreenHeader';
import { useToday } from '../../../../hooks/useServerClock';
import type { SlotSelection } from '../useSlotSelection';

interface SlotSelectionHeaderProps {
  title: string;
  selection: SlotSelection;
}

export function SlotSelectionHeader({
  title,
  selection,
}: SlotSelectionHeaderProps) {
  const today = useToday();
  return (
    <ScreenHeader exit="close" title={title}>
      <DateSwitcher
        date={selection.date}
        minimumDate={today}
        onChange={selection.pickDate}
      />
    </ScreenHeader>
  );
}
