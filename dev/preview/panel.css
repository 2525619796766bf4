.panel {
  flex: none;
  box-sizing: border-box;
  width: 450px;
  max-height: calc(100vh - 32px);
  padding: 20px 24px;
  overflow-y: auto;
  border-radius: 24px;
  background: #fff;
  color: #15171f;
  font: 13px/18px 'PretendardStd-Regular';
}

.panel h1 {
  margin: 0;
  font: 20px/28px 'PretendardStd-ExtraBold';
}

.panel h2 {
  margin: 0;
  font: 14px/20px 'PretendardStd-Bold';
}

.panel p,
.panel ol {
  margin: 0;
  padding: 0;
  color: #565a6b;
  list-style: none;
  overflow-wrap: anywhere;
}

.panel section {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid #e7e8ee;
}

.panel-row {
  display: flex;
  align-items: end;
  gap: 8px;
}

.panel-row > label {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
  color: #565a6b;
}

.panel input,
.panel select,
.panel button {
  box-sizing: border-box;
  min-width: 0;
  min-height: 32px;
  padding: 0 8px;
  border: 1px solid #c6c8d2;
  border-radius: 8px;
  background: #fff;
  color: #15171f;
  font: inherit;
}

.panel input,
.panel select {
  width: 100%;
}

.panel button {
  cursor: pointer;
}

.panel button:hover {
  background: #f5f6f9;
}

.panel button[aria-pressed='true'] {
  border-color: #2b3fd6;
  background: #eef0fe;
  color: #2b3fd6;
  box-shadow: 0 0 0 1px #2b3fd6;
}

.panel-row > .panel-scene {
  flex: 1;
  height: 84px;
  padding: 0;
  overflow: hidden;
}

.panel-scene img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.panel-scene[aria-pressed='false'] img {
  opacity: 0.6;
}
