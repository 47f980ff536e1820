import type {SpecialistDossier} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {formatDateTime, formatRating} from '../format';
import {Decisions} from './Decisions';

const TONES = {pending: 'warning', verified: 'success', rejected: 'danger'};

export function DossierCard({
  dossier,
}: {
  dossier: SpecialistDossier;
}): ReactElement {
  const {t} = useTranslation(['office', 'common']);
  const {id, displayName: name, status, ratingAvg, reviewCount} = dossier;
  const photo = api.usePhotoQuery(dossier.photoUrl ?? skipToken, {
    refetchOnMountOrArgChange: false,
    refetchOnReconnect: false,
  }).currentData;
  const facts = [
    ['email', dossier.email],
    ['npi', dossier.npi],
    ['address', dossier.address],
    ['city', dossier.city],
    ['modes', dossier.modes.map(mode => t(`common:mode.${mode}`)).join(' • ')],
    ['joined', formatDateTime(dossier.createdAt)],
    ['bio', dossier.bio],
  ] as const;

  return (
    <article className="card stack" aria-label={name}>
      <div className="row">
        {photo ? (
          <a href={photo} target="_blank" rel="noreferrer">
            <img
              className="avatar"
              src={photo}
              alt={t('specialists.photo', {name})}
            />
          </a>
        ) : (
          <span className="avatar" aria-hidden>
            {[...name][0]}
          </span>
        )}
        <div className="grow">
          <h2>{name}</h2>
          <p className="muted">{t(`common:specialty.${dossier.specialty}`)}</p>
        </div>
        {reviewCount > 0 && (
          <a className="link" href={`#reviews/${id}`}>
            {t('common:rating.summary', {
              average: formatRating(ratingAvg),
              count: reviewCount,
            })}
          </a>
        )}
        <span className={`badge ${TONES[status]}`}>
          {t(`status.${status}`)}
        </span>
      </div>
      <dl>
        {facts.map(([fact, value]) => (
          <div key={fact} className={fact === 'bio' ? 'wide' : undefined}>
            <dt>{t(`specialists.${fact}`)}</dt>
            <dd className={value ? 'written' : 'muted'}>
              {value || t('specialists.notGiven')}
            </dd>
          </div>
        ))}
      </dl>
      <Decisions dossier={dossier} />
    </article>
  );
}
