.muted,
dt {
  color: var(--muted);
  font-size: 0.875rem;
}

.written {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

.empty {
  padding-block: 40px;
  color: var(--muted);
  text-align: center;
}

.avatar {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  object-fit: cover;
  color: var(--accent-text);
  background: var(--tint);
  font-size: 24px;
  font-weight: 500;
}

dl {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 14rem), 1fr));
  gap: 10px 16px;
}

dl .wide {
  grid-column: 1 / -1;
}

blockquote {
  margin-top: 8px;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--well);
}

.decisions {
  padding-top: 12px;
  border-top: 1px solid var(--neutral-soft);
}

.decisions .subscription {
  flex-basis: 14rem;
}

.badge {
  padding: 4px 10px;
  border-radius: 1rem;
  font-size: 0.8125rem;
}

.banner {
  padding: 12px 14px;
  border-radius: 16px;
  font-size: 0.875rem;
}

.success {
  color: var(--success);
  background: var(--success-soft);
}

.warning {
  color: var(--warning);
  background: var(--warning-soft);
}

.danger {
  color: var(--danger);
  background: var(--danger-soft);
}
