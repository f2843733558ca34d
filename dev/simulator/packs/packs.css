.pack-build-status {
  display: block;
  margin: 6px 0;
  font-size: 12px;
  line-height: 16px;
  overflow-wrap: anywhere;
}

.pack-build-status progress {
  display: block;
  width: 100%;
}

.pack-build-notice {
  position: absolute;
  right: 12px;
  bottom: 76px;
  left: 12px;
  padding: 10px 12px 6px;
  border-radius: 10px;
  background: #23272f;
  color: #fff;
  font:
    13px/18px system-ui,
    sans-serif;
}
