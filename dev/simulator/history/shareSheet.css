.sim-share-preview {
  max-height: 240px;
  margin: 0;
  overflow-y: auto;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
  font-size: 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
