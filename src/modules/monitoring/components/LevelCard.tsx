import {StyleSheet, View} from 'react-native';
import {Card} from '@components/Card';
import {Divider} from '@components/Divider';
import {ApproximateLevelInfo} from './ApproximateLevelInfo';
import {CurrentLevel} from './CurrentLevel';
import {LiveChart} from './LiveChart';
import {SessionFigures} from './SessionFigures';
import {ThresholdRow} from './ThresholdRow';

interface LevelCardProps {
  onSuggest: () => void;
}

export function LevelCard({onSuggest}: LevelCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.readouts}>
        <View>
          <CurrentLevel />
          <ApproximateLevelInfo />
        </View>
        <SessionFigures />
      </View>
      <LiveChart />
      <Divider />
      <ThresholdRow onSuggest={onSuggest} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 8, paddingTop: 8, paddingBottom: 10},
  readouts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
});
