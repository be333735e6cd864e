/* One class for each member of TrackerColor. */
.red { --tracker: #c0362c; }
.orange { --tracker: #b24a0b; }
.amber { --tracker: #8f6200; }
.lime { --tracker: #587310; }
.green { --tracker: #1e7a43; }
.teal { --tracker: #0b766e; }
.cyan { --tracker: #0e7194; }
.blue { --tracker: #2563c9; }
.indigo { --tracker: #5850cf; }
.purple { --tracker: #8b3fc0; }
.pink { --tracker: #bd2f76; }
.brown { --tracker: #825b42; }

@media (prefers-color-scheme: dark) {
  .red { --tracker: #ff8f85; }
  .orange { --tracker: #ffa566; }
  .amber { --tracker: #f0c24b; }
  .lime { --tracker: #b7d65c; }
  .green { --tracker: #6fd598; }
  .teal { --tracker: #5ad3c6; }
  .cyan { --tracker: #6bcbef; }
  .blue { --tracker: #8ab6ff; }
  .indigo { --tracker: #afa9ff; }
  .purple { --tracker: #d4a2fa; }
  .pink { --tracker: #ff96c8; }
  .brown { --tracker: #d5b197; }
}
