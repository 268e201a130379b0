import {useTranslation} from 'react-i18next';
import {Card} from '@components/Card';
import {ListRow} from '@components/ListRow';
import {useToday} from '@hooks/useToday';
import {useGetIncidentCountQuery} from '../hooks/useGetIncidentCountQuery';

interface TodayCountCardProps {
  onPress: () => void;
}

export function TodayCountCard({onPress}: TodayCountCardProps) {
  const {t} = useTranslation();
  const {data: count} = useGetIncidentCountQuery(useToday());

  function getTitle() {
    if (count === undefined) {
      return t('monitor.today.title');
    }
    return count === 0
      ? t('monitor.today.empty')
      : t('monitor.today.count', {count});
  }

  return (
    <Card padding="rows">
      <ListRow
        icon="timeline-clock-outline"
        title={getTitle()}
        onPress={onPress}
      />
    </Card>
  );
}
