@import './styles/page.css';
@import './styles/controls.css';
@import './styles/content.css';
