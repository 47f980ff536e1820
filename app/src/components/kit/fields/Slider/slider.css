.slider {
  appearance: none;
  width: 100%;
  height: 44px;
  border-radius: 22px;
  background: center / 100% 6px no-repeat;
  cursor: pointer;
  --thumb: var(--primary);
}

.slider-unset {
  --thumb: var(--muted);
}

/* A browser drops a whole rule that names another browser's thumb. */
.slider::-webkit-slider-thumb {
  appearance: none;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--thumb);
}

.slider::-moz-range-thumb {
  width: 24px;
  height: 24px;
  border: 0;
  border-radius: 50%;
  background: var(--thumb);
}
