<div class="statistics">
  {{ ui.statistic(_("New"), preview.outcome_counts["create"] | number, "user-plus", "success") }}
  {{ ui.statistic(_("Changed"), preview.outcome_counts["update"] | number, "edit-2", "active") }}
  {{ ui.statistic(_("Unchanged"), preview.outcome_counts["unchanged"] | number, "minus", "neutral") }}
  {{ ui.statistic(_("Errors"), preview.error_count | number, "alert-circle", "danger" if preview.error_count else "neutral") }}
</div>
