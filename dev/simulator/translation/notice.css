.sample-miss {
  position: absolute;
  inset: auto 8px 76px;
  z-index: 90;
  padding: 10px 12px;
  border-radius: 12px;
  background: #22292f;
  box-shadow: 0 0 0 1px rgb(255 255 255 / 25%);
  color: #fff;
  font-size: 12px;
}

/* The keyboard and the bubble's toolbar occupy the bottom of another app. */
#foreground-app ~ #overlay-layers .sample-miss {
  inset: 8px 8px auto;
}

.sample-miss p {
  margin: 0 28px 8px 0;
}

.sample-miss button {
  pointer-events: auto;
}

.sample-miss .sim-button {
  min-height: 32px;
  padding: 4px 10px;
}

.sample-miss-dismiss {
  position: absolute;
  inset: 0 0 auto auto;
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font-size: 22px;
  cursor: pointer;
}

/* In landscape there is no tab bar to clear. */
@media (max-height: 479.98px) {
  .sample-miss {
    bottom: 8px;
  }
}
