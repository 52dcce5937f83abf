document.getElementById('print')?.addEventListener('click', () => window.print());

// On a narrow screen the presets scroll sideways, and the chosen one may start out of view.
const currentPreset = document.querySelector('.filters .chips [aria-current]');
currentPreset?.parentElement.scrollTo({ left: currentPreset.offsetLeft - window.innerWidth / 3 });
