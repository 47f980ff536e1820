import {painScore, type PatientDetail} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {Section, Text} from '@/components/kit';
import {formatDate, formatNumber} from '@/i18n/format';
import {useColors} from '@/themes';

const HEIGHT = 180;
const MAX_PAIN = painScore.maxValue ?? 10;

interface Props {
  points: PatientDetail['painTrend'];
}

export function PainTrend({points}: Props): ReactElement | null {
  const {t} = useTranslation('plans');
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const describe = ({date, pain}: typeof first): string =>
    t('pain.point', {pain, date: formatDate(date)});
  const scores = points.map(point => point.pain);
  const summary =
    first === last
      ? t('pain.single', {point: describe(first)})
      : t('pain.summary', {
          first: describe(first),
          last: describe(last),
          lowest: Math.min(...scores),
          highest: Math.max(...scores),
        });

  return (
    <Section title={t('pain.title')} note={t('pain.note', {max: MAX_PAIN})}>
      {first !== last && (
        // The sentence below and the session logs say the same in words.
        <View
          aria-hidden
          style={{height: HEIGHT}}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <LineChart
              showDots
              showHorizontalGridLines
              data={points.map(({date, pain}) => ({day: new Date(date), pain}))}
              xKey="day"
              yKey="pain"
              yDomain={[0, MAX_PAIN]}
              width={width}
              height={HEIGHT}
              legend={false}
              labelStrategy="skip"
              formatXLabel={day => formatDate(day, 'UTC')}
              formatYLabel={pain => formatNumber(pain)}
              theme={{
                background: colors.card,
                plotBackground: colors.card,
                grid: colors.neutralSoft,
                axis: colors.line,
                text: colors.ink,
                mutedText: colors.muted,
                series: [colors.accent],
                typography: {fontFamily: 'Rubik-Regular'},
              }}
            />
          )}
        </View>
      )}
      <Text variant="detail" color="ink">
        {summary}
      </Text>
    </Section>
  );
}
