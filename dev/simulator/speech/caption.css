.sim-speech-caption {
  position: absolute;
  top: 6px;
  left: 50%;
  z-index: 90;
  box-sizing: border-box;
  max-width: calc(100% - 120px);
  padding: 5px 14px;
  border: 1px solid #7b858e;
  border-radius: 14px;
  background: #22282e;
  color: #fff;
  text-align: center;
  white-space: nowrap;
  transform: translateX(-50%);
}

.sim-speech-caption::before,
.sim-speech-caption::after {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
}

.sim-speech-caption::before {
  color: #c3ccd4;
  font-size: 11px;
  content: attr(data-voice);
}

.sim-speech-caption::after {
  content: attr(data-text);
  unicode-bidi: plaintext;
}
