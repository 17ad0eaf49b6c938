@import './controls.css';
@import './panel.css';
@import './thread.css';
@import './message.css';
@import './forms.css';
@import './unreadPreview.css';
