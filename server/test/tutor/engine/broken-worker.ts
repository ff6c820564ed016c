throw new Error('The worker failed to load.');
