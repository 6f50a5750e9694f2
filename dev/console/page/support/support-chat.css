/* A reversed column stays scrolled to its newest message. */
.chat-log {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  height: max(240px, 100vh - 320px);
  padding: 16px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--canvas);
}

.chat-message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
}

.chat-message p {
  max-width: 75%;
  padding: 10px 14px;
  border-radius: 20px 20px 20px 4px;
  background: var(--surface);
  white-space: pre-wrap;
}

.chat-message.support {
  align-items: flex-end;
}

.chat-message.support p {
  border-radius: 20px 20px 4px;
  background: var(--primary);
  color: var(--onPrimary);
}
