import type {Plan} from '@physio/contract';
import Download from 'lucide-react-native/icons/download';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {downloads, videosOf} from '@/api/videos/Downloads';
import {Banner, Button, Section, showToast} from '@/components/kit';
import {ProgressBar} from '@/components/workouts/ProgressBar';
import {useObservable} from '@/hooks/useObservable';

interface Props {
  plan: Plan;
  /** The plan is over, so the card only offers to free the space. */
  ended: boolean;
}

export function DownloadCard({plan, ended}: Props): ReactElement | null {
  const {t} = useTranslation('workouts');
  const [failed, setFailed] = useState(false);
  const videos = useObservable(downloads.videos);
  const {paths} = videosOf(plan);
  // Videos that are here for another plan go with that plan.
  const isWanted = useObservable(downloads.plans).some(
    ({planId}) => planId === plan.id,
  );
  const states = paths.map(path => (isWanted ? videos[path] : undefined));
  const saved = states.every(state => state === 'saved');
  const running = states.some(state => typeof state === 'number');
  const arrived = states.reduce<number>(
    (sum, state = 0) => sum + (state === 'saved' ? 1 : state),
    0,
  );

  async function download(): Promise<void> {
    setFailed(false);
    setFailed(!(await downloads.save(videosOf(plan))));
  }

  function remove(): void {
    downloads
      .discard(plan.id)
      .catch(() => showToast(t('download.notRemoved'), 'danger'));
  }

  const title = t('download.title');
  if (running)
    return (
      <Section title={title} note={t('download.progress')}>
        <ProgressBar
          label={t('download.progress')}
          percent={Math.floor((100 * arrived) / paths.length)}
        />
      </Section>
    );
  if (saved || (ended && arrived > 0))
    return (
      <Section title={title} note={saved ? t('download.saved') : undefined}>
        <Button
          variant="tinted"
          label={t('download.remove')}
          onPress={remove}
        />
      </Section>
    );
  if (ended) return null;
  return (
    <Section title={title} note={t('download.offer')}>
      {failed && <Banner tone="danger" message={t('download.failed')} />}
      <Button
        variant="tinted"
        icon={Download}
        label={t('download.action')}
        onPress={() => void download()}
      />
    </Section>
  );
}
