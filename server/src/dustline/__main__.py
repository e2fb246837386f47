from dustline.cli import cli

cli()
