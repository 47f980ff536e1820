import type {SpecialistDossier} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../api/queries';
import {describeBookability} from '../describeBookability';
import {formatDateTime, formatRating} from '../format';
import {Decisions} from './Decisions';
import {Facts} from './Facts';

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
  const {email, needsCode, formerName, rejectionReason: reason} = dossier;
  const warnings = [
    formerName &&
      formerName !== name &&
      t('specialists.formerName', {name: formerName}),
    reason && t('specialists.lastRejection', {reason}),
    email === null
      ? t('specialists.noEmail')
      : needsCode && t('specialists.unconfirmed'),
  ].filter(warning => typeof warning === 'string');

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
      {warnings.map(warning => (
        <p key={warning} className="banner warning written">
          {warning}
        </p>
      ))}
      <Facts
        facts={facts.map(([fact, value]) => ({
          label: t(`specialists.${fact}`),
          value,
          wide: fact === 'bio',
        }))}
      />
      <p className="muted">{describeBookability(dossier)}</p>
      <Decisions dossier={dossier} />
    </article>
  );
}
