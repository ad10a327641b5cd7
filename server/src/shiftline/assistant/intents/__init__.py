"""Intent classification. Only `training` imports scikit-learn."""
