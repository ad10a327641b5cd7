<!-- Overrides the document viewer's resource of this name, whose provider also serves the web view. -->
<paths>
    <!-- Attachments that open in another app. -->
    <cache-path name="cache" path="." />
    <!-- Photos taken for a file input of a company app. -->
    <external-files-path name="captures" path="." />
</paths>
