/* Reproduces the measurement rules of LinearLayout, ScrollView and TextView. */
.view-node {
  display: flex;
  flex: none;
  flex-direction: column;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  max-width: 100%;
  padding: 0;
  border: 0;
  background: none;
  line-height: 1.36;
  text-align: start;
  user-select: none;
}

.view-row {
  flex-direction: row;
  align-items: center;
}

.view-icon,
.view-node[data-centered] {
  align-items: center;
  justify-content: center;
  text-align: center;
}

.view-node[data-weighted] {
  flex-shrink: 1;
}

.view-row > [data-weighted] {
  flex-basis: 0;
}

.view-scroll {
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

.view-text {
  justify-content: center;
}

.view-text > span {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  -webkit-box-orient: vertical;
}

button.view-node {
  cursor: pointer;
}

button.view-node:active {
  opacity: 0.65;
}

button.view-node:disabled {
  cursor: default;
  opacity: 0.4;
}
