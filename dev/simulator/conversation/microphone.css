.sim-microphone {
  position: absolute;
  top: 2px;
  right: 12px;
  margin: 0;
  padding: 1px 10px;
  border-radius: 10px;
  background: #1b6e2f;
  color: #fff;
  font-size: 11px;
}
