.system-sheet {
  box-sizing: border-box;
  width: min(100%, 480px);
  max-width: none;
  margin-bottom: 0;
  padding: 20px 16px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font: 15px Inter-Regular;
}
.system-sheet::backdrop {
  background: #0008;
}
.system-sheet form {
  display: grid;
  gap: 8px;
}
.system-sheet h2 {
  margin: 0 0 8px;
  font: 17px Inter-SemiBold;
}
.system-sheet pre {
  max-height: 50vh;
  margin: 0;
  overflow: auto;
  font: 12px/1.5 JetBrainsMono-Regular;
  white-space: pre-wrap;
}
.system-sheet button {
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: #8882;
  font: inherit;
  cursor: pointer;
}
